const SVG_NAMESPACES =
  'xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"';

/**
 * Returns an Iconify icon as an <svg> element that renders alone or nested.
 *
 * @param {string} iconId `<set>:<icon>`, for example `noto:cow`.
 * @param {object} attributes Attributes of the element: x, y, width, height.
 */
const getIconSvg = (iconId, attributes = {}) => {
  const [setName, iconName] = iconId.split(':');
  const iconSet = require(`@iconify-json/${setName}/icons.json`);
  const icon = iconSet.icons[iconSet.aliases?.[iconName]?.parent ?? iconName];
  if (!icon) {
    throw new Error(`Unknown iconId "${iconId}"`);
  }
  const {left = 0, top = 0, width, height, body} = {...iconSet, ...icon};
  const attributeText = Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${value}"`)
    .join('');
  return `<svg ${SVG_NAMESPACES} viewBox="${left} ${top} ${width} ${height}"${attributeText}>${body}</svg>`;
};

module.exports = {SVG_NAMESPACES, getIconSvg};
