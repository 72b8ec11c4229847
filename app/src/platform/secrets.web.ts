/** A page has nowhere to hide a token, so the server keeps it in an HttpOnly cookie. */
export const secrets = null;
