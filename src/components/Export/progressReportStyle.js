import {colors, tones} from '~/theme';
import {html} from '~/utils/html';

export const progressReportStyle = html`<style>
  @page {
    margin: 16mm 14mm;
  }
  body {
    margin: 0;
    color: ${colors.textPrimary};
    font:
      12px/1.5 -apple-system,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
  }
  h1 {
    margin: 0;
    font-size: 26px;
  }
  h2 {
    margin: 0;
    font-size: 16px;
    break-after: avoid;
  }
  p {
    margin: 4px 0;
  }
  section {
    margin-top: 16px;
    padding-top: 12px;
    border-top: 1px solid ${colors.border};
    break-inside: avoid;
  }
  svg {
    width: 100%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 6px 12px 6px 0;
    border-bottom: 1px solid ${colors.divider};
    text-align: left;
    vertical-align: top;
  }
  th {
    white-space: nowrap;
  }
  tr {
    break-inside: avoid;
  }
  .brand {
    color: ${colors.accentText};
    font-weight: 600;
  }
  .note {
    color: ${colors.textSecondary};
  }
  .marker {
    display: inline-block;
    margin: 2px 16px 2px 0;
    padding-left: 6px;
    border-left: 2px solid ${colors.textSecondary};
    color: ${colors.textSecondary};
  }
  .marker.event {
    border-left-style: dotted;
  }
  .mastered {
    color: ${tones.green.text};
  }
  .figures {
    display: flex;
    gap: 8px;
    margin: 8px 0;
  }
  .figures div {
    flex: 1;
    padding: 6px 12px;
    border-radius: 8px;
    background: ${colors.background};
  }
  .figures b {
    display: block;
    font-size: 15px;
  }
</style>`;
