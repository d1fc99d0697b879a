module.exports = {__esModule: true, default: 'SvgMock'};
