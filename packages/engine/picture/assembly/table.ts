import { dither, plus, rounded, times, toBytes, totals } from "./lanes";

// As in colour-table.ts: a node every 4 levels of luma and every 8 of chroma.
const LUMA_NODES = 65;
const CHROMA_NODES = 33;
/**
 * For each cell of chroma, a column along luma that holds its four corners at each node, in 64ths of a level.
 * One load then fetches all eight corners round a colour.
 */
const COLUMN_BYTES = LUMA_NODES * 8;
const CHANNEL_BYTES = 32 * 32 * COLUMN_BYTES;
/** The weights of those corners, in 256ths, by the low bits of Cr, Cb and luma. */
const WEIGHTS = memory.data(8 * 8 * 4 * 16, 16);

for (let slot = 0; slot < 8 * 8 * 4 * 8; slot++) {
  const luma = (slot >> 3) & 3;
  const cb = (slot >> 5) & 7;
  const cr = slot >> 8;
  store<i16>(
    WEIGHTS + (slot << 1),
    (slot & 1 ? cb : 8 - cb) * (slot & 2 ? cr : 8 - cr) * (slot & 4 ? luma : 4 - luma),
  );
}

export function tableBytes(): i32 {
  return 3 * CHANNEL_BYTES;
}

export function packTable(table: usize, nodes: usize): void {
  const cbStep = LUMA_NODES * 12;
  const crStep = CHROMA_NODES * cbStep;
  for (let channel = 0; channel < 3; channel++) {
    for (let cell = 0; cell < 32 * 32; cell++) {
      let node = nodes + (cell >> 5) * crStep + (cell & 31) * cbStep + (channel << 2);
      for (let luma = 0; luma < LUMA_NODES; luma++, node += 12, table += 8) {
        const corners = f32x4(
          load<f32>(node),
          load<f32>(node + cbStep),
          load<f32>(node + crStep),
          load<f32>(node + crStep + cbStep),
        );
        const fine = i32x4.trunc_sat_f32x4_s(f32x4.nearest(f32x4.mul(corners, f32x4.splat(64))));
        v128.store64_lane(table, i16x8.narrow_i32x4_s(fine, fine), 0);
      }
    }
  }
}

function lookUp(column: usize, weights: usize, luma: u32): v128 {
  return i32x4.dot_i16x8_s(v128.load(column + ((luma & 252) << 1)), v128.load(weights + ((luma & 3) << 4)));
}

function roundingOf(row: i32): v128 {
  return rounded(times(plus(dither(row), 0.5), f32(1 << 14)));
}

/** Two rows of luma and their row of chroma through the table, trilinearly. Chroma goes by its block's mean luma. */
export function gradeRows(
  upper: usize,
  lower: usize,
  cb: usize,
  cr: usize,
  table: usize,
  row: i32,
  count: i32,
): void {
  const upperRounding = roundingOf(2 * row);
  const lowerRounding = roundingOf(2 * row + 1);
  let lumaDither = i64x2.shuffle(upperRounding, lowerRounding, 0, 2);
  const toNextBlock = v128.xor(lumaDither, i64x2.shuffle(upperRounding, lowerRounding, 1, 3));
  let chromaDither = roundingOf(row);
  for (let x = 0; x < count; x++, upper += 2, lower += 2) {
    const blue = u32(load<u8>(cb + x));
    const red = u32(load<u8>(cr + x));
    const column = table + (((red & 248) << 2) + (blue >> 3)) * COLUMN_BYTES;
    const weights = WEIGHTS + ((red & 7) << 9) + ((blue & 7) << 6);
    const a = u32(load<u8>(upper));
    const b = u32(load<u8>(upper, 1));
    const c = u32(load<u8>(lower));
    const d = u32(load<u8>(lower, 1));
    const lumas = totals(
      lookUp(column, weights, a),
      lookUp(column, weights, b),
      lookUp(column, weights, c),
      lookUp(column, weights, d),
    );
    const mean = (a + b + c + d + 2) >> 2;
    const blues = lookUp(column + CHANNEL_BYTES, weights, mean);
    const reds = lookUp(column + 2 * CHANNEL_BYTES, weights, mean);
    const halves = i32x4.add(i32x4.shuffle(blues, reds, 0, 4, 1, 5), i32x4.shuffle(blues, reds, 2, 6, 3, 7));
    const chromas = i32x4.add(halves, i64x2.shuffle(halves, halves, 1, 1));
    const bytes = toBytes(
      i32x4.shr_s(i32x4.add(lumas, lumaDither), 14),
      i32x4.shr_s(i32x4.add(chromas, chromaDither), 14),
    );
    v128.store16_lane(upper, bytes, 0);
    v128.store16_lane(lower, bytes, 1);
    v128.store8_lane(cb + x, bytes, 4);
    v128.store8_lane(cr + x, bytes, 5);
    lumaDither = v128.xor(lumaDither, toNextBlock);
    chromaDither = i32x4.shuffle(chromaDither, chromaDither, 1, 2, 3, 0);
  }
}
