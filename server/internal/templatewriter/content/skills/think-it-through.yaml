pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} played a movie of it in {their} head.
      But {they} stopped at the hard part.
      That was no help.
      + {they} had to see the end.
    rich: |
      A man who played chess in the park had once let {hero} in on his secret.
      “I try each move in my head first, where it’s free,” the man had said.
      {hero} tried that now, but only got as far as the hardest second.
      The picture froze there, with the {feeling} filling the screen.
      + Any movie would look terrible if you paused it at that part.
      + The man always played on to see how things came out.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {hero} had two ways to go.
      {they} pictured how each way would end.
      + It was like two short movies.
      For the best ending, {they} chose to {step}.
    rich: |
      {hero} named the choice: {step}, or don’t.
      First {they} pictured choosing that, and watched what happened next.
      It had a hard part near the start, but by bedtime that part was over.
      Then {they} ran the other one, where {they} chose not to.
      + It began more comfortably, {they} had to admit.
      [young] In that one, the {feeling} came home too and hogged the whole pillow.
      [else] In that one, the {feeling} was still there at midnight, with a sequel planned.
      + {they} did not need to watch it twice.
      {they} picked the ending that {they} would be glad to wake up in.
  again:
    scene: { room: living_room, pose: think, mood: happy, prop: backpack }
    simple: |
      One night, {hero} left {their} bag unpacked.
      {they} pictured the mad rush next day.
      So {they} packed it right then.
      + The next morning was nice and slow.
    rich: |
      One evening that week, {hero} was about to leave {their} bag for the morning.
      Out of habit, {they} played it forward.
      The movie had a lot of shouting in it, and one lost shoe.
      + The other version was so dull that it was mostly cereal.
      + For once, dull looked like the better picture.
      {they} sighed, packed the bag and found the shoe under the couch.
report:
  summaries:
    - "{hero} practiced how to play it forward: naming a choice, picturing what happens next each way and picking the ending that will feel good."
    - "The skill was “Play it forward,” which means trying both sides of a choice in your head, past the hard part and all the way to the end."
  questions:
    - "How did the two endings in the story differ by bedtime?"
    - "Can you think of a choice that feels hard at first and good afterward?"
  tips:
    - "Pause a book or show at a decision and ask, “What happens if they do, and what if they don’t?”"
    - "When {hero} faces a small choice, ask “And then what?” a few times, and leave the deciding to {them}."
