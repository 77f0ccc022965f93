module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['transform-inline-environment-variables', { include: ['DOSELINE_SERVER_URL'] }]],
};
