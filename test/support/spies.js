const spies = [];

/** Like `jest.spyOn`, and restored after the test. `jest.restoreAllMocks` would also erase React Native's own mocks. */
export function createSpy(object, methodName) {
    const spy = jest.spyOn(object, methodName);
    spies.push(spy);
    return spy;
}

export function restoreSpies() {
    spies.splice(0).forEach(spy => spy.mockRestore());
}

/** Makes the secure random source return `values` in turn, and then repeat the last one. */
export function mockRandomValues(...values) {
    return createSpy(crypto, 'getRandomValues').mockImplementation(array =>
        array.fill(values.length > 1 ? values.shift() : values[0]),
    );
}
