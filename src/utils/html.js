import escape from 'lodash/escape';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const renderValue = value => {
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value instanceof Markup ? value.source : escape(value);
};

/** A template tag that escapes every value except the results of `html` itself. Null renders nothing. */
export const html = (strings, ...values) =>
  new Markup(String.raw({raw: strings}, ...values.map(renderValue)));
