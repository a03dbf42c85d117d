import type { Size } from "@/packages/timeline/queries";
import { cssFont, type TextStyle } from "./text-style";
import { wrapText, type WrappedLine } from "./wrap-text";

type Canvas = OffscreenCanvasRenderingContext2D;

/** Text is measured at one size and scaled, so that it wraps alike in the preview and at every export size. */
const MEASURING_SIZE_PX = 100;
const LINE_HEIGHT = 1.25;
const KEPT_LAYOUTS = 256;
/** Beyond any frame, and within every browser's canvas. */
const MAX_SIDE_PX = 8192;
const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Wrapped and measured text, with room round it for its outline, shadow and background. */
export interface TextBlock extends Size {
  /** The same for blocks that look the same. */
  key: string;
  /** What a part of the text covers: a box for each line that it touches. */
  boxesOf(startOffset: number, endOffset: number): Box[];
  paintBackground(canvas: Canvas): void;
  /** Whole lines are always drawn, so letters keep their joins; `within` only clips them. */
  paintLetters(canvas: Canvas, options?: { colour?: string; within?: Box[] }): void;
}

let ruler: Canvas | undefined;
const blocks = new Map<string, TextBlock>();

function buildBlock(key: string, text: string, style: TextStyle): TextBlock {
  const { sizePx } = style;
  const scale = sizePx / MEASURING_SIZE_PX;
  const font = cssFont(style, MEASURING_SIZE_PX);
  const rightToLeft = STARTS_RIGHT_TO_LEFT.test(text);
  function widthOf(part: string): number {
    ruler ??= new OffscreenCanvas(1, 1).getContext("2d")!;
    ruler.font = font;
    return ruler.measureText(part).width * scale;
  }

  const marginPx = sizePx * (0.4 + style.outline);
  const linePx = sizePx * LINE_HEIGHT;
  const wrapped = wrapText(text, style.maxWidthPx, widthOf).map((line) => ({
    ...line,
    width: widthOf(line.text),
  }));
  const textWidthPx = Math.max(...wrapped.map((line) => line.width));
  const side = (contentPx: number): number => Math.min(MAX_SIDE_PX, 2 * Math.ceil(contentPx / 2 + marginPx));
  const widthPx = side(textWidthPx);
  const heightPx = side(wrapped.length * linePx);
  const slack = { left: 0, centre: 0.5, right: 1 }[style.align];
  const lines = wrapped.map((line, index): WrappedLine & Box => ({
    ...line,
    left: (widthPx - textWidthPx) / 2 + (textWidthPx - line.width) * slack,
    top: heightPx / 2 + (index - wrapped.length / 2) * linePx,
    height: linePx,
  }));

  return {
    key,
    widthPx,
    heightPx,
    boxesOf: (startOffset, endOffset) =>
      lines
        .filter((line) => startOffset < line.offset + line.text.length && endOffset > line.offset)
        .map((line) => {
          const upTo = (offset: number): number =>
            widthOf(line.text.slice(0, Math.max(0, offset - line.offset)));
          const [from, to] = [upTo(startOffset), upTo(endOffset)];
          return {
            left: line.left + (rightToLeft ? line.width - to : from),
            top: line.top,
            width: to - from,
            height: linePx,
          };
        }),
    paintBackground(canvas) {
      if (style.backgroundOpacity === 0) return;
      const padPx = sizePx * 0.3;
      canvas.save();
      canvas.globalAlpha *= style.backgroundOpacity;
      canvas.fillStyle = style.backgroundColour;
      canvas.beginPath();
      for (const { left, top, width } of lines.filter((line) => line.text)) {
        canvas.roundRect(
          left - padPx,
          top - padPx / 3,
          width + 2 * padPx,
          linePx + (2 * padPx) / 3,
          padPx * 0.7,
        );
      }
      canvas.fill();
      canvas.restore();
    },
    paintLetters(canvas, { colour = style.colour, within } = {}) {
      canvas.save();
      if (within) {
        const bleedPx = sizePx * (0.04 + style.outline);
        canvas.beginPath();
        for (const { left, top, width, height } of within)
          canvas.rect(left - bleedPx, top, width + 2 * bleedPx, height);
        canvas.clip();
      }
      canvas.scale(scale, scale);
      Object.assign(canvas, {
        font,
        textAlign: "left",
        direction: rightToLeft ? "rtl" : "ltr",
        lineJoin: "round",
      });
      Object.assign(canvas, { fillStyle: colour, strokeStyle: style.outlineColour });
      if (style.shadow) {
        Object.assign(canvas, {
          shadowColor: "rgba(0,0,0,0.6)",
          shadowBlur: sizePx * 0.16,
          shadowOffsetY: sizePx * 0.04,
        });
      }
      const paint = (method: "strokeText" | "fillText"): void =>
        lines.forEach((line) =>
          canvas[method](line.text, line.left / scale, (line.top + linePx * 0.78) / scale),
        );
      if (style.outline > 0) {
        canvas.lineWidth = 2 * style.outline * MEASURING_SIZE_PX;
        paint("strokeText");
        canvas.shadowColor = "transparent";
      }
      paint("fillText");
      canvas.restore();
    },
  };
}

/** Only the engine calls this, with the fonts loaded. */
export function layOutText(text: string, style: TextStyle): TextBlock {
  const key = JSON.stringify([text, style]);
  const block = blocks.get(key) ?? buildBlock(key, text, style);
  if (blocks.size >= KEPT_LAYOUTS) blocks.clear();
  blocks.set(key, block);
  return block;
}

export function shortSidePx({ widthPx, heightPx }: Size): number {
  return Math.min(widthPx, heightPx);
}
