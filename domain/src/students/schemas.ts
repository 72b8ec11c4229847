import { field } from '../common';

export const addressField = field.text(300).label('Address');
export const phoneField = field.text(40).label('Phone');
