export const ErrorBoundary = ({ children }) => children;
