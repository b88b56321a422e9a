export const FONTS = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
    fontFamily,
    fontSize,
    lineHeight,
});

export const TYPE = {
    display: face(FONTS.bold, 44, 52),
    reference: face(FONTS.bold, 35, 44),
    title: face(FONTS.bold, 32, 40),
    heading: face(FONTS.bold, 28, 34),
    figure: face(FONTS.bold, 24, 30),
    subheading: face(FONTS.bold, 20, 26),
    row: face(FONTS.bold, 18, 23),
    strong: face(FONTS.bold, 16, 22),
    body: face(FONTS.regular, 16, 23),
    detail: face(FONTS.regular, 14, 20),
    status: face(FONTS.medium, 14, 20),
    tag: face(FONTS.bold, 13, 18),
    label: face(FONTS.regular, 12, 16),
    currentLabel: face(FONTS.bold, 12, 16),
    credit: face(FONTS.regular, 11, 14),
};
