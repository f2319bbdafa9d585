/** `order_update` becomes `Order update`. */
export function formatTemplateName({name}: {name: string}): string {
    return name.charAt(0).toUpperCase() + name.slice(1).replace(/_/g, ' ');
}
