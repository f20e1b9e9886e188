<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Three days in Lisbon: a walking itinerary</title>
    <meta
      name="description"
      content="A three-day Lisbon itinerary through Alfama, Belém and Sintra, with the best viewpoints, where to stay and how to ride tram 28 without the queue."
    />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="Three days in Lisbon: a walking itinerary" />
    <meta
      property="og:description"
      content="A three-day Lisbon itinerary through Alfama, Belém and Sintra, with the best viewpoints, where to stay and how to ride tram 28 without the queue."
    />
    <meta property="og:image" content="/covers/lisbon-guide.jpg" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>Three days in Lisbon: a walking itinerary</h1>
        <img src="/covers/lisbon-guide.jpg" alt="A yellow tram between pastel houses" />
        <p>
          Lisbon is built on steep hills above the Tagus, and three days are enough to see it on
          foot if you plan each day to run downhill. The best months for a trip are May, June and
          September, when the evenings are warm and the crowds are thinner than in August.
        </p>
        <h2>Day 1: Alfama and the castle</h2>
        <p>
          Board tram 28 at Martim Moniz before 8 am, while there are still seats, and get off in
          Graça. The viewpoint of Senhora do Monte shows you the whole city. Walk down to São Jorge
          Castle, then lose your way in the lanes of Alfama. Stay for grilled sardines and fado
          after dark.
        </p>
        <h2>Day 2: Belém and the river</h2>
        <p>
          Take tram 15 west to the Jerónimos Monastery, and book the first entry of the day. Eat a
          warm custard tart with cinnamon, then follow the river to Belém Tower. Late in the
          afternoon, catch the ferry from Cais do Sodré to Cacilhas to watch the sun set behind the
          red bridge.
        </p>
        <h2>Day 3: a day trip to Sintra</h2>
        <p>
          The train from Rossio station reaches Sintra in about 40 minutes. Visit Pena Palace first,
          walk down past the Moorish Castle, and keep the afternoon for the gardens and spiral well
          of Quinta da Regaleira. Bring a jacket, because the hills are often misty.
        </p>
        <h2>Where to stay and how to get around</h2>
        <p>
          Hotels in Baixa and Chiado are central and spare you the worst climbs with luggage.
          Príncipe Real is quieter at night. The metro runs from the airport to the centre in about
          half an hour, and one rechargeable card covers the metro, trams and ferries. Pack shoes
          with grip, since the cobbles are slippery even when dry.
        </p>
      </article>
    </main>
  </body>
</html>
