import kebabCase from 'lodash/kebabCase';

import {layOutChart} from '~/common/Chart/chartLayout';
import {html} from '~/utils/html';

const SIZE = {width: 680, height: 190};

// Only attributes of several words differ in SVG; kebabCase would also split `x1`.
const getAttributeName = name => (/[A-Z]/.test(name) ? kebabCase(name) : name);

const renderShape = ({type, text, ...attributes}) => {
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => html` ${getAttributeName(name)}="${value}"`,
  );
  // prettier-ignore
  return html`<${type}${attributeList}>${text}</${type}>`;
};

export const renderChartSvg = graph =>
  html`<svg viewBox="0 0 ${SIZE.width} ${SIZE.height}">
    ${layOutChart(graph, SIZE).shapes.map(renderShape)}
  </svg>`;
