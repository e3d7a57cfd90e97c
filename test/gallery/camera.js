import { AxeBuilder } from '@axe-core/playwright';
import { layout } from '../../constants/theme.js';
import { expect } from '../screens/fixtures.js';

const SETTLE_MS = 350;

/** A browser has no text size setting that reaches pixel sizes, so this does what a phone's does. */
function enlargeText() {
    const texts = [...document.querySelectorAll('[dir=auto]:not([data-enlarged])')];
    const styles = texts.map((text) => [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight]);
    texts.forEach((text, index) => {
        const scale = text.closest('nav') ? 1.2 : text.matches('h1:not([role=dialog] *)') ? 1.3 : 2;
        const [fontSize, lineHeight] = styles[index].map((size) => `${parseFloat(size) * scale}px`);
        Object.assign(text.style, { fontSize, lineHeight });
        text.dataset.enlarged = '';
    });
}

function findFlaws(smallestTarget) {
    const showing = (selector) =>
        [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
    const tooSmall = showing('[role=button], [role=radio], [role=switch], input').filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < smallestTarget,
    );
    const spilling = showing('div[dir=auto]:not([role=log]), h1, h2').filter((text) => {
        const [own, parent] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
        return (
            own.left < -1 ||
            own.right > Math.min(innerWidth, parent.right) + 1 ||
            text.scrollWidth > text.clientWidth + 1
        );
    });
    return [
        ...tooSmall.map(({ ariaLabel }) => `too small: ${ariaLabel}`),
        ...spilling.map(({ textContent }) => `spills: ${textContent}`),
    ];
}

/** Scrolls the open screen or sheet on by most of a screenful. Gives false at its end, where it returns to the top. */
function scrollOn() {
    const within = document.querySelector('[role=dialog]') ?? document.querySelector('main');
    const scroller = [...within.querySelectorAll('div')].find(
        (each) => getComputedStyle(each).overflowY === 'auto' && each.scrollHeight > each.clientHeight + 40,
    );
    const isAtEnd = !scroller || scroller.scrollTop + scroller.clientHeight >= scroller.scrollHeight - 2;
    if (scroller) scroller.scrollTop = isAtEnd ? 0 : scroller.scrollTop + scroller.clientHeight - 40;
    return !isAtEnd;
}

/** Gives `shoot(page, name)`, which saves each screenful, and checks it with axe and for small targets and spilt text. */
export function cameraFor(folder, { hasLargeText } = {}) {
    let count = 0;
    return async function shoot(page, name) {
        await page.waitForTimeout(SETTLE_MS);
        if (hasLargeText) await page.evaluate(enlargeText);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const flaws = [
            ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            ...(await page.evaluate(findFlaws, layout.target)),
        ];
        expect.soft(flaws, name).toEqual([]);

        count += 1;
        for (let part = 1; part === 1 || (await page.evaluate(scrollOn)); part += 1) {
            await page.screenshot({
                path: `.output/screenshots/${folder}/${String(count).padStart(2, '0')}-${name}-${part}.png`,
            });
        }
    };
}
