import appConfig from '../../app.config.js';

const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle } = appConfig;

// The development build, made from the root config, already holds the plugins and the icons.
export default { name, slug, scheme, version, platforms, orientation, userInterfaceStyle };
