import type {Locator, Page} from '@playwright/test';
import type {PreviewSettings} from './previewSettings';

/** Operates the preview through Playwright, for the end-to-end tests and the screenshots. */
export class PreviewDriver {
    /** The visible screen. */
    readonly screen: Locator;
    readonly venueRows: Locator;

    constructor(
        readonly page: Page,
        private readonly defaultSettings: Partial<PreviewSettings> = {},
    ) {
        this.screen = page.getByTestId('screen');
        this.venueRows = this.screen.getByTestId('venue-row');
    }

    async open(settings: Partial<PreviewSettings> = {}): Promise<void> {
        await this.page.goto(`/?${new URLSearchParams({...this.defaultSettings, ...settings})}`);
        await this.getButton('Let it decide').waitFor();
    }

    /** Changes a fake's outcome in the panel, without a reload. */
    async selectOutcome(name: 'location' | 'network' | 'billing', value: string): Promise<void> {
        await this.page.locator(`select[name=${name}]`).selectOption(value);
    }

    getButton(name: string | RegExp): Locator {
        return this.screen.getByRole('button', {name, exact: true});
    }

    async pressButton(name: string | RegExp): Promise<void> {
        await this.getButton(name).click();
    }

    async toggleCuisines(names: readonly string[]): Promise<void> {
        for (const name of names) {
            await this.screen.getByRole('checkbox', {name}).click();
        }
    }

    async decideTogether(picksA: readonly string[], picksB: readonly string[]): Promise<void> {
        await this.pressButton('Decide together');
        await this.toggleCuisines(picksA);
        await this.pressButton('Next');
        await this.pressButton("I'm ready");
        await this.toggleCuisines(picksB);
        await this.pressButton('Decide');
    }

    /** Drags from the centre of `target` by the given distances. */
    async dragElement(target: Locator, distanceX: number, distanceY: number): Promise<void> {
        await target.hover();
        const {x, y, width, height} = (await target.boundingBox())!;
        await this.dragPointer(x + width / 2, y + height / 2, distanceX, distanceY);
    }

    async panMap(distanceX: number): Promise<void> {
        // The strip between the phone's left edge and the Back button holds no pin or control.
        const {x, y} = (await this.screen.getByTestId('map').boundingBox())!;
        await this.dragPointer(x + 4, y + 60, distanceX, 0);
    }

    private async dragPointer(x: number, y: number, distanceX: number, distanceY: number): Promise<void> {
        await this.page.mouse.move(x, y);
        await this.page.mouse.down();
        await this.page.mouse.move(x + distanceX, y + distanceY, {steps: 20});
        await this.page.mouse.up();
    }
}
