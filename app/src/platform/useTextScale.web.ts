import { create } from 'zustand';

// `fontScale` is always 1 in a browser, whatever its text size.
const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = create(measure);

addEventListener('resize', () => useTextScale.setState(measure()));
