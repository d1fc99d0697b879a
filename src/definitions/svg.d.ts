// react-native-svg-transformer turns each .svg file into a component.
declare module '*.svg' {
    const SvgComponent: import('react').FC<import('react-native-svg').SvgProps>;
    export default SvgComponent;
}
