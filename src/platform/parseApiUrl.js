/** Validates the API_URL setting and returns it without a trailing slash. */
export const parseApiUrl = (value, {allowsHttp}) => {
  const pattern = allowsHttp ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!pattern.test(value)) {
    const schemes = allowsHttp ? 'http:// or https://' : 'https://';
    throw new Error(`API_URL must start with ${schemes}; received "${value}"`);
  }
  return value.replace(/\/+$/, '');
};
