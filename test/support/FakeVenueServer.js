import {device} from './FakeDevice';

function createResponse(status, body) {
    const text = JSON.stringify(body);
    return {ok: status === 200, status, json: async () => JSON.parse(text)};
}

/** Answers the app's `fetch` calls with a fixed list, an empty list, an error or a delay. */
class FakeVenueServer {
    reset() {
        this.venues = [];
        /** Overrides fields of the /venues response. */
        this.responseFields = {};
        /** Null makes /locate answer 404. */
        this.approximatePosition = {lat: 51.5142, lon: -0.0931};
        this.status = 200;
        this.delayMs = 0;
        this.requestUrls = [];
    }

    getSearchUrls() {
        return this.requestUrls.filter(url => url.includes('/venues'));
    }

    handleRequest = async url => {
        if (!device.isConnected) {
            throw new TypeError('Network request failed');
        }
        this.requestUrls.push(url);
        if (url.endsWith('/locate')) {
            return createResponse(this.approximatePosition ? 200 : 404, this.approximatePosition);
        }
        const attributions = [{text: '© OpenStreetMap contributors', url: 'https://www.openstreetmap.org/copyright'}];
        const response = createResponse(this.status, {
            venues: this.venues,
            isTruncated: false,
            hasCoverage: true,
            attributions,
            ...this.responseFields,
        });
        if (this.delayMs > 0) {
            await new Promise(resolve => setTimeout(resolve, this.delayMs));
        }
        return response;
    };
}

export const venueServer = new FakeVenueServer();
