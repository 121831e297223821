declare module 'iconsax-react-native/dist/cjs/*' {
  const icon: import('iconsax-react-native').Icon;
  export default icon;
}
