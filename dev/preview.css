/* Makes a browser's inputs and scroll bars behave like a phone's. */
* {
    scrollbar-width: none;
}

input,
textarea {
    outline: none;
}

textarea {
    field-sizing: content;
}

/* Inter and Roboto are closer to a phone's system font than the fallback of a Linux desktop. */
body [dir] {
    font-family: -apple-system, BlinkMacSystemFont, Inter, Roboto, system-ui, sans-serif;
}

/* expo-camera mirrors every webcam, which a phone's back camera does not. */
video {
    transform: none !important;
}
