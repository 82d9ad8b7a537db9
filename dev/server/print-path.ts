export const PRINT_PATH = '/__dev/print';
