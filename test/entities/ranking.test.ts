import {calculateDistanceMeters} from '../../src/entities/Position';
import {drawVenue, rankVenues, selectPins} from '../../src/entities/ranking';
import {createRegion, isInRegion, isRegionShown} from '../../src/entities/Region';
import {LONDON} from '../support/FakeDevice';
import {createHours, createVenue, createVenues, NOW} from '../support/records';
import {mockRandomValues} from '../support/spies';

function getNames(rankedVenues) {
    return rankedVenues.map(({venue}) => venue.name);
}

test.each([
    ['London to Paris', {lat: 51.5074, lon: -0.1278}, {lat: 48.8566, lon: 2.3522}, 343_557],
    ['across the antimeridian', {lat: 0, lon: 179.995}, {lat: 0, lon: -179.995}, 1112],
])('the haversine distance %s', (description, from, to, expectedMeters) => {
    expect(Math.round(calculateDistanceMeters(from, to))).toBe(expectedMeters);
});

test('a region spans the antimeridian', () => {
    expect(isInRegion({lat: 0, lon: -179.999}, createRegion({lat: 0, lon: 179.999}, 1000))).toBe(true);
});

test.each([
    ['the same view on a wider map', {lonDelta: 3}, true],
    ['a panned view', {lat: 10.5}, false],
    ['a zoomed view', {latDelta: 2, lonDelta: 2}, false],
])('isRegionShown for %s', (description, changes, expectedIsShown) => {
    const region = {lat: 10, lon: 10, latDelta: 1, lonDelta: 1};

    expect(isRegionShown(region, {...region, ...changes})).toBe(expectedIsShown);
});

describe('rankVenues', () => {
    const venues = [
        createVenue('Far', 400, {rating: 4.5, reviewCount: 10}),
        createVenue('Unknown', 100),
        createVenue('Zero', 300, {rating: 0, reviewCount: 0}),
        createVenue('Near', 200, {rating: 4.5, reviewCount: 5}),
    ];

    test.each([
        ['distance', ['Unknown', 'Near', 'Zero', 'Far']],
        ['rating', ['Near', 'Far', 'Zero', 'Unknown']],
        ['reviews', ['Far', 'Near', 'Zero', 'Unknown']],
    ])('sorts by %s', (sortOrder, expectedNames) => {
        expect(getNames(rankVenues(venues, LONDON, sortOrder))).toEqual(expectedNames);
    });
});

describe('selectPins', () => {
    const rankedVenues = rankVenues(createVenues(200, 10), LONDON, 'distance');

    test('keeps the 60 best-ranked venues', () => {
        expect(selectPins(rankedVenues, createRegion(LONDON, 5000), undefined)).toEqual(rankedVenues.slice(0, 60));
    });

    test('keeps only venues in the region', () => {
        const region = {...rankedVenues[149].venue, latDelta: 0.0002, lonDelta: 0.0002};

        expect(getNames(selectPins(rankedVenues, region, undefined))).toEqual(['Venue 149', 'Venue 150', 'Venue 151']);
    });

    test('adds the selected venue', () => {
        expect(getNames(selectPins(rankedVenues, createRegion(LONDON, 5000), rankedVenues[199]))).toContain(
            'Venue 200',
        );
    });
});

describe('drawVenue', () => {
    const closedVenue = createVenue('Closed', 100, {hours: createHours([[0, 60]])});

    test('leaves out a closed venue and keeps one with unknown hours', () => {
        mockRandomValues(0);

        expect(drawVenue([closedVenue, createVenue('Unknown')], NOW).name).toBe('Unknown');
    });

    test('draws a closed venue when all are closed', () => {
        expect(drawVenue([closedVenue], NOW).name).toBe('Closed');
    });
});
