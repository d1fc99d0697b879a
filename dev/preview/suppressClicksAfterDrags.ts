const DRAG_THRESHOLD_PIXELS = 8;

/** On a phone, a gesture cancels the press under the finger. A browser still sends the click, so this drops it. */
export function suppressClicksAfterDrags(): void {
    let start = {clientX: 0, clientY: 0};
    window.addEventListener('pointerdown', event => (start = event), {capture: true});
    window.addEventListener(
        'click',
        event => {
            const isPointerClick = event.detail > 0;
            const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
            if (isPointerClick && distance > DRAG_THRESHOLD_PIXELS) {
                event.stopPropagation();
            }
        },
        {capture: true},
    );
}
