import type { OrderItem, OrderStatus, ShippingAddress } from '@eight-bells/contract/store/order';
import type { ProductCategory } from '@eight-bells/contract/store/product';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';

export interface StoreTables {
  products: {
    id: Generated<string>;
    category: ProductCategory;
    name: string;
    description: string;
    priceCents: number;
    photos: string[];
    stockCount: number;
    active: Generated<boolean>;
    createdAt: Date;
  };
  orders: {
    id: Generated<string>;
    number: GeneratedAlways<number>;
    userId: string;
    items: JSONColumnType<OrderItem[]>;
    shippingAddress: JSONColumnType<ShippingAddress | null, string, string | null>;
    totalCents: number;
    status: Generated<OrderStatus | 'pending' | 'released'>;
    paymentId: string | null;
    carrier: Generated<string>;
    trackingNumber: Generated<string>;
    createdAt: Date;
    shippedAt: Date | null;
    deliveredAt: Date | null;
  };
}

export type ProductRow = Selectable<StoreTables['products']>;
export type OrderRow = Selectable<StoreTables['orders']>;
