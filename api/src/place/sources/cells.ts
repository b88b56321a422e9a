import { z } from 'zod';

// Each message ends the sentence: line 3 has the latitude "541", which …
export const decimal = z
    .string()
    .regex(/^-?\d+(\.\d+)?(e[-+]\d+)?$/i, 'is not a number like 54.45')
    .transform(Number);
export const latitude = decimal.refine((deg) => Math.abs(deg) <= 90, 'is not a latitude');
export const longitude = decimal.refine((deg) => Math.abs(deg) <= 180, 'is not a longitude');
export const utf8Text = z
    .string()
    .refine((text) => !text.includes('\uFFFD'), 'is not UTF-8: save the file as UTF-8');
export const placeName = utf8Text.min(1, 'is empty');
