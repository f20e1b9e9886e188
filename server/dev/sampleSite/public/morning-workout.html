<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>10-minute morning workout, no equipment</title>
    <meta
      name="description"
      content="A full-body workout for a small room: squats, push-ups, lunges and a plank. Do three rounds and rest for one minute between them. All you need is a mat."
    />
    <meta property="og:type" content="video.other" />
    <meta property="og:title" content="10-minute morning workout, no equipment" />
    <meta
      property="og:description"
      content="A full-body workout for a small room: squats, push-ups, lunges and a plank. Do three rounds and rest for one minute between them. All you need is a mat."
    />
    <meta property="og:image" content="/covers/morning-workout.jpg" />
    <meta property="og:video" content="/videos/morning-workout.mp4" />
    <meta property="og:video:type" content="video/mp4" />
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <video
        src="/videos/morning-workout.mp4"
        poster="/covers/morning-workout.jpg"
        controls
        playsinline
      ></video>
      <h1>10-minute morning workout, no equipment</h1>
      <p>
        A full-body workout for a small room: squats, push-ups, lunges and a plank. Do three rounds
        and rest for one minute between them. All you need is a mat.
      </p>
    </main>
  </body>
</html>
