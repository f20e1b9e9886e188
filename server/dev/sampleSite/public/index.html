<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuckaway sample site</title>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <main>
      <h1>Tuckaway sample site</h1>
      <p>
        Copy the link of any page and add it in the app. The videos can also be saved directly:
        <a href="/videos/lemon-pasta.mp4">lemon-pasta.mp4</a> and
        <a href="/videos/morning-workout.mp4">morning-workout.mp4</a>.
      </p>
      <ul class="samples">
        <li>
          <a href="/lemon-pasta"
            ><img src="/covers/lemon-pasta.jpg" alt="" /><small>Recipe video</small>Creamy lemon
            pasta in 15 minutes</a
          >
        </li>
        <li>
          <a href="/morning-workout"
            ><img src="/covers/morning-workout.jpg" alt="" /><small>Workout video</small>10-minute
            morning workout, no equipment</a
          >
        </li>
        <li>
          <a href="/why-we-forget"
            ><img src="/covers/why-we-forget.jpg" alt="" /><small>Article</small>Why we forget most
            of what we read</a
          >
        </li>
        <li>
          <a href="/banana-bread"
            ><img src="/covers/banana-bread.jpg" alt="" /><small>Blog recipe</small>Brown butter
            banana bread</a
          >
        </li>
        <li>
          <a href="/gooseneck-kettle"
            ><img src="/covers/gooseneck-kettle.jpg" alt="" /><small>Product page</small>Gooseneck
            pour-over kettle, 0.9 L</a
          >
        </li>
        <li>
          <a href="/lisbon-guide"
            ><img src="/covers/lisbon-guide.jpg" alt="" /><small>Travel guide</small>Three days in
            Lisbon: a walking itinerary</a
          >
        </li>
        <li>
          <a href="/lantern-noodle-bar"
            ><img src="/covers/lantern-noodle-bar.jpg" alt="" /><small>Place</small>Lantern Noodle
            Bar: late-night ramen by the canal</a
          >
        </li>
        <li>
          <a href="/repot-monstera"
            ><img src="/covers/repot-monstera.jpg" alt="" /><small>How-to</small>How to repot a
            monstera without hurting it</a
          >
        </li>
        <li>
          <a href="/shakshuka"
            ><img src="/covers/shakshuka.jpg" alt="" /><small>Blog recipe</small>One-pan shakshuka
            with feta</a
          >
        </li>
      </ul>
    </main>
  </body>
</html>
