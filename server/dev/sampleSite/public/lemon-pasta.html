<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Creamy lemon pasta in 15 minutes</title>
    <meta
      name="description"
      content="A silky lemon pasta with butter, garlic and parmesan, ready in the time it takes to boil spaghetti. The starchy pasta water makes the sauce, so this recipe needs no cream. Serves two."
    />
    <meta property="og:type" content="video.other" />
    <meta property="og:title" content="Creamy lemon pasta in 15 minutes" />
    <meta
      property="og:description"
      content="A silky lemon pasta with butter, garlic and parmesan, ready in the time it takes to boil spaghetti. The starchy pasta water makes the sauce, so this recipe needs no cream. Serves two."
    />
    <meta property="og:image" content="/covers/lemon-pasta.jpg" />
    <meta property="og:video" content="/videos/lemon-pasta.mp4" />
    <meta property="og:video:type" content="video/mp4" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <video
        src="/videos/lemon-pasta.mp4"
        poster="/covers/lemon-pasta.jpg"
        controls
        playsinline
      ></video>
      <h1>Creamy lemon pasta in 15 minutes</h1>
      <p>
        A silky lemon pasta with butter, garlic and parmesan, ready in the time it takes to boil
        spaghetti. The starchy pasta water makes the sauce, so this recipe needs no cream. Serves
        two.
      </p>
    </main>
  </body>
</html>
