module.exports = { semi: false, singleQuote: true, trailingComma: 'es5' }
