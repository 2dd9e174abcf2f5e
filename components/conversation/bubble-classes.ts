import classNames from 'classnames';

/** The surface of a bubble. The reader's own bubbles are tinted and point to the right. */
export function getBubbleClasses(isOwn: boolean): string {
    return classNames('rounded-[20px] px-4 py-2.5', isOwn ? 'rounded-br-md bg-accent' : 'rounded-bl-md bg-fill');
}
