// `fontScale` is always 1 in a browser, whatever its text size, and no event tells of a change.
import { create } from 'zustand';

const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = create(measure);

const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.width = '1rem';
new ResizeObserver(() => useTextScale.setState(measure())).observe(gauge);
