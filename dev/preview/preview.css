@font-face {
    font-family: MaterialDesignIcons;
    src: url('/static/icons.ttf');
}

/* Inter stands in for the phone's system font, under a name from react-native-web's default font list. */
@font-face {
    font-family: 'Segoe UI';
    font-weight: 100 900;
    src: url('/static/inter.woff2');
}

:root {
    color-scheme: light dark;
    background: light-dark(#e8e1d8, #2b2622);
    font:
        14px/20px 'Segoe UI',
        sans-serif;
}

#root {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 32px;
    padding: 16px;
}

main {
    overflow: hidden;
    border-radius: 32px;
    user-select: none;
}
main * {
    scrollbar-width: none;
}
main input {
    outline: none;
}

aside {
    display: grid;
    gap: 12px;
    width: 240px;
}
aside h1,
aside p {
    margin: 0;
}
aside label {
    display: flex;
    align-items: center;
    justify-content: space-between;
}
aside select,
aside button {
    min-width: 120px;
    padding: 6px;
    font: inherit;
}

.screen,
.map,
.streets {
    position: absolute;
    inset: 0;
    overflow: clip;
}
[data-testid='covered-screen'] {
    visibility: hidden;
    opacity: 0;
}

.map {
    z-index: 0;
    background: light-dark(#f0eadf, #26211e);
}
.streets {
    cursor: grab;
    touch-action: none;
}
.street {
    stroke: light-dark(#fff, #3a3430);
}
.park {
    fill: light-dark(#d3e8c6, #213524);
}
.river {
    fill: none;
    stroke: light-dark(#b9ddee, #1a3142);
}
.pin {
    position: absolute;
    padding: 0;
    border: 0;
    background: none;
    cursor: pointer;
}

.user-dot {
    position: absolute;
    pointer-events: none;
}

/* Large text, with the caps of getMaxFontScale. Icons, the map, the reel and the top bar keep their size. */
.text-200 :is([dir='auto'], input) {
    zoom: 2;
}
.text-200 [dir='auto'][style*='font-size: 20px'] {
    zoom: 1.6;
}
.text-200 [dir='auto'][style*='font-weight: 800'] {
    zoom: 1.25;
}
.text-200 input {
    min-height: 24px;
}
.text-200 [dir='auto'][style*='MaterialDesignIcons'],
.text-200 :is(.map, [data-testid='top-bar'], [data-testid='reel']) [dir='auto'] {
    zoom: 1;
}
