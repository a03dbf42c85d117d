import { expect, it } from "vitest";
import { decodeInto, toBase64 } from "../phone/base64";
import { fromWire, toWire } from "./wire";

it("carries bulk, bytes and awkward text, and keeps the bulk out of the JSON", () => {
  const output = [
    { base64: "QUJD" },
    { name: "a\nb", peaks: Uint8Array.of(1, 2), base64: "" },
    { base64: "\nRA==" },
  ];
  const text = toWire({ type: "result", id: 1, output });
  expect(fromWire(text)).toEqual({ type: "result", id: 1, output });
  expect(text.split("\n")[0]).not.toContain("QUJD");
});

it("codes base64 in a web view that has no coder for bytes", () => {
  const bare = { toBase64: undefined, setFromBase64: undefined };
  const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index * 7);
  const base64 = toBase64(Object.assign(bytes.slice(), bare));
  expect(base64).toBe(Buffer.from(bytes).toString("base64"));
  const decoded = Object.assign(new Uint8Array(bytes.length), bare);
  decodeInto(decoded, base64);
  expect(Buffer.compare(decoded, bytes)).toBe(0);
});
