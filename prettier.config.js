module.exports = {
  printWidth: 120,
  singleQuote: true,
  bracketSameLine: true,
  trailingComma: 'es5',
  plugins: ['prettier-plugin-tailwindcss'],
};
