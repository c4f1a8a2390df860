export const stimulus = {
  quotation: '“{{text}}”',
  expectedResponse: 'Look for: {{text}}',
  options: 'Choices',
};
