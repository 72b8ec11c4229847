import { formatDate, type PlainDate, type Route } from '@porchlight/domain';

export const shortDay = (date: PlainDate) => formatDate(date, 'ddd, MMM D');

export const suggestedName = (date: PlainDate) => `${formatDate(date, 'dddd')} visits`;

export const alreadyOn = ({ name, date }: Route) => `Already on “${name}”, ${shortDay(date)}`;
