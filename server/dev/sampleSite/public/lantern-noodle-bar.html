<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lantern Noodle Bar: late-night ramen by the canal</title>
    <meta
      name="description"
      content="A twelve-seat ramen restaurant at 14 Canal Walk, open until midnight from Tuesday to Sunday. Walk-ins only, and the queue is shortest before 6 pm."
    />
    <meta property="og:type" content="restaurant" />
    <meta property="og:title" content="Lantern Noodle Bar: late-night ramen by the canal" />
    <meta
      property="og:description"
      content="A twelve-seat ramen restaurant at 14 Canal Walk, open until midnight from Tuesday to Sunday. Walk-ins only, and the queue is shortest before 6 pm."
    />
    <meta property="og:image" content="/covers/lantern-noodle-bar.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Restaurant",
        "name": "Lantern Noodle Bar",
        "servesCuisine": "Japanese",
        "priceRange": "$$",
        "address": { "@type": "PostalAddress", "streetAddress": "14 Canal Walk" },
        "openingHours": "Tu-Su 17:00-24:00"
      }
    </script>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>Lantern Noodle Bar: late-night ramen by the canal</h1>
        <img src="/covers/lantern-noodle-bar.jpg" alt="A bowl of ramen between two red lanterns" />
        <p>
          Lantern Noodle Bar is a twelve-seat restaurant in a former bicycle workshop beside the
          canal. Look for the two red lanterns, because there is no sign. Every seat is at the
          counter, facing the kitchen, and the windows steam up by seven.
        </p>
        <h2>What to order</h2>
        <p>
          The menu has four bowls. Regulars come for the spicy miso ramen with sweetcorn and a soft
          egg, at $15. The mushroom shoyu is vegan, and the gyoza usually sell out by ten. A second
          helping of noodles is free if you have broth left.
        </p>
        <h2>Opening hours</h2>
        <p>
          The bar is open from Tuesday to Sunday, 5 pm to midnight, and closed on Mondays. It takes
          no reservations. Arrive before 6 pm or after 9:30 pm to avoid the queue, or leave your
          number at the door and wait in the wine bar across the bridge.
        </p>
        <h2>Address and access</h2>
        <p>
          You will find it at 14 Canal Walk, five minutes on foot from the Old Market tram stop. The
          entrance is step-free, and two counter seats are at wheelchair height. Payment is by card
          only, and groups of more than four are seated separately.
        </p>
      </article>
    </main>
  </body>
</html>
