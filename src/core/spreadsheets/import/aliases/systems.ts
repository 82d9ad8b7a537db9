import type { SystemAliases } from './types';

export const PRODUCT_SYSTEMS: Record<string, SystemAliases> = {
  shopify: {
    signature: '*Handle, Title',
    aliases: {
      handle: '*Handle',
      name: 'Title',
      sku: 'Variant SKU, SKU',
      barcode: 'Variant Barcode*, Barcode*',
      category: 'Type, Custom Product Type, Product category',
      salePrice: 'Variant Price, Price',
      stockQty:
        'Variant Inventory Qty, Inventory quantity, On hand (new), On hand (current), On hand, Available',
    },
  },
  wooCommerce: {
    signature: 'Regular price | Tarif régulier | Precio normal | Regulärer Preis',
    aliases: {
      handle: 'ID',
      parent: 'Parent | Superior | Übergeordnetes Produkt',
      optionValue: `Attribute * value(s) | Valeur(s) de l'attribut * | Valor(es) del atributo * | Attribut * Wert(e)`,
      barcode: 'GTIN*',
      salePrice: 'Regular price | Tarif régulier | Precio normal | Regulärer Preis',
      minStock:
        'Low stock amount | Montant de stock faible | Cantidad de bajo inventario | Geringe Lagermenge',
    },
  },
  square: {
    signature: 'Item Name, Variation Name',
    aliases: {
      optionValue: 'Variation Name',
      category: 'Reporting Category, Categories, Category',
      purchasePrice: 'Default Unit Cost',
      stockQty: 'New Quantity*, Current Quantity*',
      minStock: 'Stock Alert Count*',
      taxPct: '',
    },
  },
  loyverse: {
    signature: 'Handle, Sold by weight | Vendido por peso',
    aliases: {
      handle: 'Handle',
      optionValue: 'Option * value | Opción * valor',
      purchasePrice: 'Cost, Purchase cost',
      salePrice: 'Price*, Default price',
      stockQty: 'In stock* | En inventario*',
      minStock: 'Low stock* | Existencias bajas*',
      taxPct: '',
    },
  },
  zoho: {
    signature: 'Item Name, Purchase Account',
    aliases: {
      sku: 'SKU',
      unit: 'Usage unit, Unit, Unit Name',
      salePrice: 'Selling Price, Rate',
      taxPct: 'Tax Percentage, Intra State Tax Rate, Inter State Tax Rate',
      stockQty: 'Stock On Hand, Opening Stock, Initial Stock',
    },
  },
  odoo: {
    signature: 'Internal Reference, Sales Price',
    aliases: {
      category: 'Product Category, Product Category/*Name',
      taxPct: 'Customer Taxes, Sales Taxes',
      optionValue: 'Variant Values, Attribute Values',
    },
  },
  odooFieldNames: {
    signature: 'default_code',
    aliases: {
      sku: 'default_code',
      category: 'categ_id',
      unit: 'uom_id',
      purchasePrice: 'standard_price',
      salePrice: 'list_price, lst_price',
      stockQty: 'qty_available',
    },
  },
  prestaShop: {
    signature: 'Tax rule* ID',
    aliases: {
      sku: 'Reference #',
      unit: 'Unity',
      purchasePrice: 'Wholesale price, Cost price',
      salePrice: 'Price tax excluded* | Price tax included',
      stockQty: 'Quantity',
      minStock: 'Low stock level',
    },
  },
};

export const PARTY_SYSTEMS: Record<string, SystemAliases> = {
  googleContacts: {
    signature: '* 1 - Value',
    aliases: {
      company: 'Organization 1 - Name, Organization Name',
      email: 'E-mail 1 - Value, E-mail 2 - Value',
      phone: 'Phone 1 - Value, Phone 2 - Value',
      address: 'Address 1 - Formatted, Address 1 - Street, Address 1 - Extended Address, Address 1 - PO Box',
      locality: 'Address 1 - City, Address 1 - Region, Address 1 - Postal Code',
      country: 'Address 1 - Country',
    },
  },
  shopify: {
    signature: 'Accepts * Marketing, *Address1',
    aliases: {
      company: '*Company',
      phone: 'Phone, Default Address Phone',
      address: '*Address1, *Address2',
      locality: '*City, *Province Code, *Zip',
      country: '*Country, *Country Code',
    },
  },
  square: {
    signature: 'Square Customer ID',
    aliases: { address: 'Street Address 1, Street Address 2' },
  },
  zoho: {
    signature: 'Display Name, Billing Code',
    aliases: {
      locality: 'Billing City, Billing State, Billing Code',
      taxId: 'GST Identification Number*, Tax Registration Number, VAT Registration Number',
    },
  },
};
