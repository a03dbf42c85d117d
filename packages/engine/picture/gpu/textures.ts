import { roundUp } from "../cpu/heap";
import type { Store } from "../plane";

export interface Texture extends Store {
  texture: WebGLTexture;
  /** A colour table has none. */
  framebuffer?: WebGLFramebuffer;
  /** Its format and size, for a texture that can be used again. */
  form?: string;
}

export interface TexturePool {
  /** At least this large. */
  take(width: number, height: number, format?: GLenum): Texture;
  giveBack(texture: Texture): void;
  /** Deletes what has lain idle since the last call. */
  trim(): void;
}

/** Sizes are rounded up to this, so that a layer that grows and shrinks keeps finding its textures. */
const SIZE_STEP = 64;

export function setFiltering(gl: WebGL2RenderingContext, target: GLenum, filter: GLenum): void {
  for (const name of [gl.TEXTURE_MIN_FILTER, gl.TEXTURE_MAG_FILTER]) gl.texParameteri(target, name, filter);
  for (const name of [gl.TEXTURE_WRAP_S, gl.TEXTURE_WRAP_T, gl.TEXTURE_WRAP_R])
    gl.texParameteri(target, name, gl.CLAMP_TO_EDGE);
}

export function createTexturePool(gl: WebGL2RenderingContext): TexturePool {
  let [fresh, stale]: Texture[][] = [[], []];

  function remove({ texture, framebuffer }: Texture): void {
    gl.deleteTexture(texture);
    gl.deleteFramebuffer(framebuffer ?? null);
  }

  return {
    take(leastWidth, leastHeight, format = gl.R8) {
      const [width, height] = [roundUp(leastWidth, SIZE_STEP), roundUp(leastHeight, SIZE_STEP)];
      const form = [format, width, height].join();
      for (const idle of [fresh, stale]) {
        const index = idle.findIndex((texture) => texture.form === form);
        if (index >= 0) return idle.splice(index, 1)[0];
      }
      const [texture, framebuffer] = [gl.createTexture(), gl.createFramebuffer()];
      gl.bindTexture(gl.TEXTURE_2D, texture);
      gl.texStorage2D(gl.TEXTURE_2D, 1, format, width, height);
      setFiltering(gl, gl.TEXTURE_2D, gl.NEAREST);
      gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
      gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
      return { texture, framebuffer, form, sizeBytes: width * height };
    },
    giveBack: (texture) => void (texture.form ? fresh.push(texture) : remove(texture)),
    trim() {
      stale.forEach(remove);
      [fresh, stale] = [[], fresh];
    },
  };
}
