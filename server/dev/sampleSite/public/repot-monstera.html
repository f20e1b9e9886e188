<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>How to repot a monstera without hurting it</title>
    <meta
      name="description"
      content="Repot a monstera in spring, into a pot only 5 cm wider, with a chunky mix that drains fast. The job takes six steps and half an hour."
    />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="How to repot a monstera without hurting it" />
    <meta
      property="og:description"
      content="Repot a monstera in spring, into a pot only 5 cm wider, with a chunky mix that drains fast. The job takes six steps and half an hour."
    />
    <meta property="og:image" content="/covers/repot-monstera.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "HowTo",
        "name": "How to repot a monstera",
        "totalTime": "PT30M",
        "step": [
          {
            "@type": "HowToStep",
            "text": "Water the plant the day before, so that the roots bend and do not snap."
          },
          {
            "@type": "HowToStep",
            "text": "Lay the pot on its side and ease the root ball out. Never pull on the stems."
          },
          {
            "@type": "HowToStep",
            "text": "Loosen the circling roots with your fingers, and cut off any that are black or soft."
          },
          {
            "@type": "HowToStep",
            "text": "Add a layer of mix to the new pot and push the moss pole in at the back."
          },
          {
            "@type": "HowToStep",
            "text": "Set the plant at its old depth, fill in around it and tap the pot to settle the mix."
          },
          {
            "@type": "HowToStep",
            "text": "Water until it drains from the bottom, then tie the main stem loosely to the pole."
          }
        ]
      }
    </script>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>How to repot a monstera without hurting it</h1>
        <img
          src="/covers/repot-monstera.jpg"
          alt="A monstera in a terracotta pot, with a watering can"
        />
        <p>
          A monstera needs a new pot about every two years. It is time when roots grow out of the
          drainage holes, when water runs straight through, or when new leaves come in smaller than
          the old ones. Spring is the best season, because the plant repairs its roots fastest while
          it is growing.
        </p>
        <h2>What you need</h2>
        <ul>
          <li>A pot with drainage holes, 5 cm wider than the current one</li>
          <li>Two parts potting soil, one part orchid bark and one part perlite</li>
          <li>A moss pole and soft plant ties</li>
          <li>Clean scissors, and gloves, since the sap irritates skin</li>
        </ul>
        <h2>Steps</h2>
        <ol>
          <li>Water the plant the day before, so that the roots bend and do not snap.</li>
          <li>Lay the pot on its side and ease the root ball out. Never pull on the stems.</li>
          <li>
            Loosen the circling roots with your fingers, and cut off any that are black or soft.
          </li>
          <li>Add a layer of mix to the new pot and push the moss pole in at the back.</li>
          <li>
            Set the plant at its old depth, fill in around it and tap the pot to settle the mix.
          </li>
          <li>
            Water until it drains from the bottom, then tie the main stem loosely to the pole.
          </li>
        </ol>
        <h2>Aftercare</h2>
        <p>
          Keep the plant in bright, indirect light, and water it again only when the top 5 cm of the
          mix are dry. Wait six weeks before you feed it. A few drooping leaves are normal during
          the first week, but yellow leaves usually mean that the soil is staying too wet.
        </p>
        <p>
          Resist the urge to save work with a much larger pot. Soil that the roots cannot reach
          stays damp, and that is how root rot starts.
        </p>
      </article>
    </main>
  </body>
</html>
