import Joi from 'joi';

export const MAX_PAGE_SIZE = 200;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export const pageFields = {
  cursor: Joi.string().max(1000).empty(''),
  limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE).empty('').default(50),
};
