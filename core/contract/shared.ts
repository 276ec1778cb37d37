import { z } from 'zod';
import { idSchema } from '../script/script';

export const dateTime = z.iso.datetime();
export const nothing = z.object({});
export const byId = z.object({ id: idSchema });
export const counter = z.coerce.number().int().nonnegative();
