<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gooseneck pour-over kettle, 0.9 L</title>
    <meta
      name="description"
      content="An electric gooseneck kettle for pour-over coffee and tea, with one-degree temperature control and a 60-minute hold. $89, with a two-year warranty."
    />
    <meta property="og:type" content="product" />
    <meta property="og:title" content="Gooseneck pour-over kettle, 0.9 L" />
    <meta
      property="og:description"
      content="An electric gooseneck kettle for pour-over coffee and tea, with one-degree temperature control and a 60-minute hold. $89, with a two-year warranty."
    />
    <meta property="og:image" content="/covers/gooseneck-kettle.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Product",
        "name": "Gooseneck pour-over kettle, 0.9 L",
        "sku": "KT-090",
        "offers": {
          "@type": "Offer",
          "price": "89.00",
          "priceCurrency": "USD",
          "availability": "https://schema.org/InStock"
        }
      }
    </script>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>Gooseneck pour-over kettle, 0.9 L</h1>
        <img
          src="/covers/gooseneck-kettle.jpg"
          alt="A black gooseneck kettle beside a coffee dripper"
        />
        <p><strong>Price: $89.</strong> In stock, with free shipping on orders over $50.</p>
        <p>
          The narrow spout of this electric kettle pours a slow, vertical stream, so that you can
          wet coffee grounds evenly without digging a hole in them. A counterweighted walnut handle
          keeps your wrist level even when the kettle is full.
        </p>
        <p>
          Turn the dial to any temperature from 40°C to 100°C. The base holds it for an hour, and a
          built-in timer starts when you lift the kettle. Water touches only stainless steel.
        </p>
        <h2>Specifications</h2>
        <ul>
          <li>Capacity: 0.9 litres, enough for three mugs</li>
          <li>Power: 1,200 W, which boils a full kettle in about 4 minutes</li>
          <li>Dimensions: 29 × 17 × 20 cm, including the base</li>
          <li>Weight: 1.2 kg</li>
          <li>Colours: matte black, cream or sage green</li>
        </ul>
        <h2>Warranty and returns</h2>
        <p>
          The kettle comes with a two-year warranty. If it does not suit you, return it within 30
          days for a full refund. Orders placed before 2 pm ship on the same day.
        </p>
        <h2>Care</h2>
        <p>
          Descale it every two months with equal parts of water and white vinegar. Wipe the outside
          with a damp cloth, and keep the kettle and its base out of the dishwasher.
        </p>
      </article>
    </main>
  </body>
</html>
