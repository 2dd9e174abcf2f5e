const palettes = require('./theme/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: [`${__dirname}/components/**/*.{ts,tsx}`],
    darkMode: 'class',
    presets: [require('nativewind/preset')],
    theme: {
        // ThemeScope sets these variables from the active palette, so no component needs a `dark:` variant.
        colors: { transparent: 'transparent', ...Object.fromEntries(Object.keys(palettes.light).map(name => [name, `var(--${name})`])) },
        fontSize: {
            sm: ['13px', '20px'],
            base: ['15px', '24px'],
            lg: ['17px', '26px'],
            xl: ['19px', '28px'],
            '2xl': ['21px', '30px'],
            display: ['32px', '40px'],
        },
        extend: {
            spacing: { gutter: '18px' },
            borderRadius: { card: '26px' },
            borderWidth: { hairline: '0.5px' },
        },
    },
};
