export type FulfilmentRoutes = {
  Delivery: { orderId: string };
  Return: { orderId: string };
};
