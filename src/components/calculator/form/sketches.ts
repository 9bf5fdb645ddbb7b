/** SVG paths on a field of 120 by 100. */
export interface SketchPaths {
  /** The work itself. */
  readonly solid: string;
  readonly guides?: string;
  /** Where each input is measured, in the order of the form. */
  readonly inputs: readonly string[];
}

const across = (left: number, right: number, y: number): string => `M${left} ${y - 3}v6m0-3H${right}m0-3v6`;
const upright = (x: number, top: number, bottom: number): string => `M${x - 3} ${top}h6m-3 0V${bottom}m-3 0h6`;
const posts = (lefts: readonly number[], width: number, topAt: (x: number) => number, bottom: number): string =>
  lefts.map((x) => `M${x} ${bottom}V${topAt(x)}L${x + width} ${topAt(x + width)}V${bottom}z`).join('');

const RAFTER = { solid: 'M10 78L98 22v-9L10 69z', guides: 'M10 78H98V22' };
const SLOPE = 'M32 46V30h25';
const RUN = across(10, 98, 88);
const RISE = upright(108, 22, 78);

export const SKETCHES: ReadonlyMap<string, SketchPaths> = new Map(
  Object.entries({
    DIAG: { solid: 'M10 22H98V78H10z', guides: 'M10 78L98 22', inputs: [RUN, RISE] },
    LEG: { solid: 'M10 78H98V22z', inputs: ['M3 67l4 6m-2-3L93 14m-2-3l4 6', RUN] },
    PITCH: { ...RAFTER, inputs: [RISE, RUN] },
    RAFTER: { ...RAFTER, inputs: [SLOPE, RUN] },
    RISE: { ...RAFTER, inputs: [SLOPE, RUN] },
    RUN: { ...RAFTER, inputs: [SLOPE, RISE] },
    HIP: {
      solid: 'M46 88L116 64L62 20zM46 88L62 20L22 8L4 62z',
      guides: 'M62 20V62',
      inputs: ['M62 20L81 76', 'M62 62L81 76'],
    },
    JACKS: {
      solid: `M10 82L92 10v5L16 82z${posts([36, 54, 72], 4, (x) => 96 - 0.88 * x, 82)}M92 10h4V82h-4z`,
      guides: 'M10 82H96',
      inputs: ['M94 10V82', upright(107, 10, 82), across(54, 72, 91)],
    },
    RAKE: {
      solid: `M20 52L112 12v-5L20 47zM20 76h92v4H20z${posts([20, 42, 64, 86, 108], 4, (x) => 60.7 - 0.435 * x, 76)}`,
      inputs: ['M40 30V18h27', across(20, 108, 95), upright(10, 52, 76), across(42, 64, 86)],
    },
    STAIRS: {
      solid: 'M18 88V70h20V52h20V34h20V16h20v16L36 88z',
      guides: 'M4 88H104',
      inputs: [upright(109, 16, 88), upright(10, 70, 88), across(38, 58, 44)],
    },
    SPLIT: { solid: 'M8 38H112V58H8z', inputs: [across(8, 112, 70), 'M34 32v32M60 32v32M86 32v32'] },
    SPACING: {
      solid: `M4 16h10V82H4zM106 16h10V82h-10zM14 24h92v5H14zM14 72h92v5H14z${posts([31, 56, 81], 8, () => 29, 72)}`,
      inputs: [across(14, 106, 91), across(56, 64, 16), across(64, 81, 50)],
    },
    MITER: { solid: 'M14 14H108V28H28zM14 14V90H28V28z', inputs: ['M56 28A28 28 0 0 1 28 56'] },
    CROWN: {
      solid: 'M12 70L54 12h11L12 84z',
      guides: 'M12 94V12H76M76 94V56h38',
      inputs: ['M96 56A20 20 0 0 1 76 76', 'M12 42A28 28 0 0 1 28 47'],
    },
    ARC: { solid: 'M10 70A54 54 0 0 1 110 70z', inputs: [across(10, 110, 81), upright(60, 36, 70)] },
    CIRCLE: { solid: 'M20 50a40 40 0 0 1 80 0a40 40 0 0 1-80 0z', inputs: [across(20, 100, 50)] },
    OFFSET: {
      solid: 'M4 70H32L72 24H102v8H76L36 78H4z',
      guides: 'M40 74H106',
      inputs: [upright(111, 28, 74), 'M64 74A26 26 0 0 0 55 56'],
    },
    ROOF: { solid: 'M6 62L60 28L114 62z', inputs: ['M18 44V28h25', 'M18 72H114L102 90H6z'] },
    STUDS: {
      solid: `M10 22h100v4H10zM10 76h100v4H10z${posts([10, 34, 58, 82, 106], 4, () => 26, 76)}`,
      inputs: [across(10, 110, 90), across(36, 60, 13)],
    },
    SHEETS: {
      solid: 'M12 18H108V82H12z',
      guides: 'M12 50H108M44 18V82M76 18V82',
      inputs: ['M8 14H112V86H8z', 'M15 53H41V79H15z'],
    },
    BDFT: {
      solid: 'M16 66H52V80H16zM16 66L70 20h36L52 66zM52 66L106 20V34L52 80z',
      inputs: [upright(8, 66, 80), across(16, 52, 89), 'M57 83l4 5m-2-2.5L113 40m-2-2.5l4 5'],
    },
  }),
);
