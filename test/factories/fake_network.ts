export function createFakeNetwork() {
    const listeners = new Set();
    let isOnline = true;
    return {
        isOnline: () => isOnline,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        setOnline: (value) => {
            isOnline = value;
            listeners.forEach((listener) => listener());
        },
    };
}
