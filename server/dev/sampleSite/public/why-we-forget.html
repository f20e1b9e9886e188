<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Why we forget most of what we read</title>
    <meta
      name="description"
      content="Most of what we read fades within days. A century of memory research suggests that recalling an idea, not rereading it, is what makes it last."
    />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="Why we forget most of what we read" />
    <meta
      property="og:description"
      content="Most of what we read fades within days. A century of memory research suggests that recalling an idea, not rereading it, is what makes it last."
    />
    <meta property="og:image" content="/covers/why-we-forget.jpg" />
    <script type="application/ld+json">
      {
        "@context": "https://schema.org",
        "@type": "Article",
        "headline": "Why we forget most of what we read"
      }
    </script>
    <link rel="stylesheet" href="/style.css" />
  </head>
  <body>
    <nav><a href="/">All samples</a></nav>
    <main>
      <article>
        <h1>Why we forget most of what we read</h1>
        <img
          src="/covers/why-we-forget.jpg"
          alt="An open book whose pages fly away as paper birds"
        />
        <p>
          You finish a good book, and a month later a friend asks what it was about. You remember
          the cover, the chair you sat in and the feeling that it mattered. The argument itself has
          gone. This is not a failure of attention or of age. It is how memory normally works.
        </p>
        <h2>The forgetting curve</h2>
        <p>
          Psychologists have measured forgetting since the 1880s, and the shape of the result has
          barely changed. The loss is steepest in the first day, and then it slows. Whatever
          survives the first week has a fair chance of surviving the year. The brain treats an idea
          that it met once as a coincidence, and an idea that it needed twice as a pattern.
        </p>
        <p>
          Reading hides this from us. While the page is open, every sentence makes sense, and we
          mistake that ease for knowledge. Researchers call it the illusion of fluency. Highlighting
          and rereading feed the illusion, because they make the text more familiar without making
          it easier to recall.
        </p>
        <h2>Recall beats review</h2>
        <p>
          In experiment after experiment, students who close the book and write down what they
          remember outperform students who spend the same time rereading. The effort of retrieval is
          what strengthens a memory. Oddly, the rereaders feel more confident, and they do score
          higher after five minutes. A week later the order has reversed.
        </p>
        <p>
          Timing matters too. Three short reviews spread over a month do more than three in one
          evening, a finding known as the spacing effect. Sleep seems to be part of the reason,
          since the brain replays the day's material at night and ties it to what it already knows.
        </p>
        <h2>What is worth keeping</h2>
        <p>
          None of this means that forgotten reading is wasted. Books shift our judgement even when
          their sentences are lost, much as meals build a body that remembers few of them. And since
          search became cheap, people have grown better at remembering where a fact is kept than the
          fact itself.
        </p>
        <p>
          The practical conclusion is modest. For the few ideas that you want to own, explain them
          to someone the next day. For the rest, keep them somewhere that you can search, and let
          yourself forget.
        </p>
      </article>
    </main>
  </body>
</html>
