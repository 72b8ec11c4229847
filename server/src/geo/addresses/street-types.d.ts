declare module 'street-types' {
  /** The street types of USPS Publication 28. */
  const streetTypes: { suffix: string; abbrs: string[]; standardAbbr: string }[];
  export default streetTypes;
}
