/** The exponents of length, mass, time, current, temperature, amount and luminous intensity. */
export type Dims = readonly number[];

export const BASE_SYMBOLS = ['m', 'kg', 's', 'A', 'K', 'mol', 'cd'] as const;

const mechanical = (length: number, mass: number, time: number): Dims => [length, mass, time, 0, 0, 0, 0];

export const NO_DIMS = mechanical(0, 0, 0);
export const LENGTH = mechanical(1, 0, 0);
export const AREA = mechanical(2, 0, 0);
export const VOLUME = mechanical(3, 0, 0);
export const MASS = mechanical(0, 1, 0);
export const TIME = mechanical(0, 0, 1);
export const ACCELERATION = mechanical(1, 0, -2);
export const FORCE = mechanical(1, 1, -2);
export const ENERGY = mechanical(2, 1, -2);
export const TEMPERATURE: Dims = [0, 0, 0, 0, 1, 0, 0];

export const sameDims = (a: Dims, b: Dims): boolean => a.every((exponent, place) => exponent === b[place]);

/** A length, an area, a volume or any other power of length. */
export const isGeometric = (dims: Dims): boolean => dims.every((exponent, place) => (exponent !== 0) === (place === 0));

export const isElectrical = (dims: Dims): boolean => dims[3] !== 0;
