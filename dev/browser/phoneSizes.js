export const PHONE_SIZES = {
  regular: {
    width: 390,
    height: 844,
    cornerRadius: 48,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  small: {
    width: 320,
    height: 568,
    cornerRadius: 12,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
};

/** A window narrower than the regular phone stands for one with a home button. */
export const getPhoneSize = (windowWidth) =>
  windowWidth < PHONE_SIZES.regular.width ? PHONE_SIZES.small : PHONE_SIZES.regular;
