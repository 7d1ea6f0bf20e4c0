import type { ProductDetail } from '@eight-bells/contract/console/records';
import { consoleRoutes } from '@eight-bells/contract/console/routes';
import { formatDollars } from '@eight-bells/contract/core/money';
import { typedCount, typedDollars } from '@eight-bells/contract/input/amount';
import { type ProductInput, productInput } from '@eight-bells/contract/store/product';
import { BooleanInput, RadioButtonGroupInput, useNotify, useRedirect } from 'react-admin';
import { useAction } from '../api/hooks';
import { buildChoices } from '../ui/format';
import { Columns, Page } from '../ui/Page';
import { RecordLoader } from '../ui/RecordLoader';
import { SaveBar } from '../ui/SaveBar';
import { SchemaForm, StringInput } from '../ui/SchemaForm';
import { Section } from '../ui/Section';
import { CATEGORY_LABELS } from './categories';
import { PhotosInput } from './PhotosInput';

const productSchema = productInput.extend({
  priceCents: typedDollars.pipe(productInput.shape.priceCents),
  stockCount: typedCount.pipe(productInput.shape.stockCount),
});

function buildFormValues(product?: ProductDetail) {
  if (!product) return { category: 'urn', photos: [], active: true };
  return {
    ...product,
    priceCents: formatDollars(product.priceCents),
    stockCount: String(product.stockCount),
  };
}

function ProductForm({ product }: { product?: ProductDetail }) {
  const createProduct = useAction(consoleRoutes.createProduct);
  const updateProduct = useAction(consoleRoutes.updateProduct);
  const notify = useNotify();
  const redirect = useRedirect();

  async function saveProduct(input: ProductInput) {
    if (product) {
      await updateProduct({
        params: { id: product.id },
        body: { ...input, previousStockCount: product.stockCount },
      });
    } else {
      await createProduct({ body: input });
    }
    notify('The product is saved.', { type: 'success' });
    redirect('list', 'products');
  }

  return (
    <Page title={product?.name ?? 'Add a product'}>
      <SchemaForm
        warnWhenUnsavedChanges
        schema={productSchema}
        defaultValues={buildFormValues(product)}
        onSubmit={saveProduct}
      >
        <Columns>
          <Section title="Details">
            <div>
              <StringInput source="name" label="Name" />
              <RadioButtonGroupInput
                source="category"
                label="Category"
                choices={buildChoices(CATEGORY_LABELS)}
              />
              <StringInput source="description" label="Description" multiline minRows={3} />
              <StringInput source="priceCents" label="Price" helperText="Includes shipping and tax." />
              <StringInput
                source="stockCount"
                label="In stock"
                helperText="Anything sold while this page is open is subtracted."
              />
              <BooleanInput source="active" label="Show in the store" helperText={false} sx={{ mt: 1 }} />
            </div>
          </Section>
          <Section title="Photos">
            <PhotosInput />
          </Section>
        </Columns>
        <SaveBar label="Save product" hint="Orders already placed keep their price." />
      </SchemaForm>
    </Page>
  );
}

export function ProductCreate() {
  return <ProductForm />;
}

export function ProductEdit() {
  return (
    <RecordLoader<ProductDetail> listLabel="Products">
      {(product) => <ProductForm product={product} />}
    </RecordLoader>
  );
}
