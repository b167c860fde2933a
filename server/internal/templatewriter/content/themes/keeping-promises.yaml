young:
  titles: ["{hero} and the Pinky Promise", "{hero} and the Giant Bubbles", "{hero} Comes Back"]
  slots: { adult: Miss Corinne, feeling: guilt, trouble: the pinky promise, thought: I will miss all the fun, step: go back to Hugo }
  recap:
    premise: "{hero} promised to play with Hugo, then ran off to chase bubbles."
    outcome: "{hero} went back to Hugo, said sorry, and played bakery."
    role: "{their} teacher"
    slots: { trouble: the broken promise, step: go and keep the promise }
  problem:
    scene: { room: playground, pose: stand, mood: surprised, prop: balloon }
    simple: |
      {hero} made a pinky promise to play bakery with Hugo.
      Then {their} teacher, {adult}, got out the big bubbles.
      Some were as big as dogs!
      + No one had said there would be bubbles.
    rich: |
      At snack, {hero} had promised to come to Hugo’s mud bakery at recess.
      It was a pinky promise, which is the strong kind.
      + Hugo had been open for three days and had not had one customer.
      But then {their} teacher, {adult}, came out with a bucket and a giant wand.
      She made a bubble as big as a dog.
      + It wobbled over the slide with the whole sky sliding around on it.
      No one had said a thing about bubbles when {hero} promised.
  setback:
    scene: { room: playground, pose: stand, mood: worried, prop: cake }
    simple: |
      “In a minute, Hugo!” called {hero}.
      {they} popped ten bubbles, then ten more.
      Hugo sat and waited by one mud cake.
      + It had {hero}’s letter on top.
    rich: |
      “In a minute, Hugo!” called {hero}, and went to pop just one.
      After twenty more, {they} moved behind the slide, where Hugo could not see.
      But from there, {they} could still see Hugo.
      + He had swept the stump and set out a leaf for a plate.
      Hugo was sitting very straight beside one mud cake.
      + Whenever someone came near, he looked up, and then he looked down again.
      On top, in pebbles, was the first letter of {hero}’s name.
  low_point:
    scene: { room: playground, pose: think, mood: sad }
    simple: |
      {hero}’s pinky felt all tight.
      “{thought},” {they} thought.
      + But the fun had a hole in it now.
    rich: |
      {hero}’s pinky felt tight, as if a string were tied to it.
      The string went all the way across the playground, and it tugged.
      + But the bucket would be empty soon, and bubbles do not keep.
      “{thought},” {they} thought.
      + The odd thing was that the fun had already stopped working.
      A bubble popped right on {their} nose, and {they} did not even laugh.
  attempt:
    scene: { room: playground, pose: hold, mood: determined, prop: cake }
    simple: |
      {hero} took Hugo a handful of bubble foam.
      “Sorry I made you wait,” {they} said.
      “Does your cake need frosting?”
      + Hugo’s face lit up.
    rich: |
      {hero} knew that {they} had to go, but {they} did not have to go empty-handed.
      {they} asked {adult} for a scoop of foam from the top of the bucket.
      {they} carried it across the playground, with {their} back to the bubbles.
      + Behind {them} everyone shouted, “Ooh,” and {they} did not turn around.
      “I said I’d come and I made you wait, and I’m sorry,” {they} told Hugo.
      + “I thought you forgot,” said Hugo.
      “And I brought frosting.”
  resolution:
    scene: { room: playground, pose: sit, mood: happy, prop: cake }
    simple: |
      {hero} missed the best bubble of all.
      But {they} had three slices of mud cake.
      + Hugo said to come back soon.
      Then one small bubble landed right on top.
    rich: |
      {hero} missed the biggest bubble of all, and heard about it for days.
      But Hugo spread the foam on with a stick, and the cake looked nearly real.
      {hero} pretended to eat three slices and paid with an acorn.
      + Hugo put the acorn in a special place, because it was his first one.
      {their} pinky felt loose and comfortable again.
      + Across the grass, the bucket was being rinsed and put away.
      Then one last little bubble drifted over and landed on the cake, like a cherry.
older:
  titles: ["{hero} and the Better Offer", "{hero}’s Saturday", "{hero} Said Ten O’Clock"]
  slots: { adult: Aunt Rosalind, feeling: guilt, trouble: the Saturday promise, thought: I’ll be left out of everything, step: send an honest answer }
  recap:
    premise: "{hero} had promised Lyle {their} Saturday, then faked being sick for a better offer."
    outcome: "{hero} told Lyle the truth, and showed up on Saturday after all."
  problem:
    scene: { room: kitchen, pose: sit, mood: surprised, prop: letter }
    simple: |
      {hero} had promised to help at Lyle’s yard sale.
      Then came a free ticket to the water park.
      “Both on Saturday?” asked {adult}.
      + The two were even at the same time.
    rich: |
      Weeks ago, {hero} had promised to help {their} friend Lyle run a yard sale.
      Lyle was raising money for camp, and he could not make change to save his life.
      Then, on Friday night, a message came from Tamsin.
      + Tamsin had never messaged {them} before, except once by accident.
      She had one spare ticket to the water park, for Saturday at ten.
      + It was the one with the slide that went through a shark tank.
      “Isn’t that the day of the sale?” asked {adult}, drying a pan.
  setback:
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      “I feel sick,” {hero} wrote to Lyle.
      “Oh no, I’ll bring you soup,” Lyle wrote back.
      He had set out two chairs for the sale.
      + One had a sign that said “Manager.”
    rich: |
      {hero} told Tamsin “probably” and then started laying the groundwork.
      “Feeling kind of sick, not sure about tomorrow,” {they} wrote to Lyle.
      “Oh no, I’ll bring you soup after,” Lyle wrote back at once.
      + So now {hero} would need to be home by four, dry, and coughing.
      Then Lyle sent a photo of the table, all set up with two chairs.
      + He had made name tags as well, and he had used a ruler.
      The tag on one chair said “{hero}, Head of Money.”
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      Now {hero} really did feel sick.
      “{thought},” {they} thought.
      + Both chats sat there, waiting.
    rich: |
      Now {hero} really did feel a bit sick.
      {their} chest was being pulled two ways, like a wishbone.
      + People like Tamsin did not ask twice, and on Monday there would be jokes {they} did not get.
      “{thought},” {they} thought.
      + It seemed unfair to be bound by someone from three weeks ago, even if that someone was {them}.
      {they} zoomed in on the second chair.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined }
    simple: |
      {hero} pictured Lyle with one empty chair.
      {they} said no thanks to the ticket.
      Then {they} told Lyle the truth.
      + “I’m not sick, and I’ll be there.”
    rich: |
      {hero} tried a test: which day could {they} tell the truth about on Monday?
      Only one of them did not need a fake cough.
      “I really want to, but I promised someone, so please ask again,” {they} wrote to Tamsin.
      + {they} read it aloud to {adult} and pressed Send with {their} eyes shut.
      The message to Lyle was harder.
      + {they} could have just made a miraculous recovery, and Lyle would never have known.
      “I’m not sick, I got another offer and I wobbled, but I’ll be there.”
  resolution:
    scene: { room: playground, pose: sit, mood: happy, prop: box }
    simple: |
      The sale was hot and slow.
      The water park photos stung {hero} a bit.
      + But the cash box filled up.
      Then Lyle grinned and got out the hose.
    rich: |
      The sale was hot and slow, and Lyle was a bit quiet for the first hour.
      The water park photos came in around noon, and it looked just as good as {hero} had feared.
      But {they} stopped Lyle from selling a bike for two dollars.
      + By three o’clock, the cash box held most of a week at camp.
      “I know what you skipped,” said Lyle, and he went around the side of the house.
      + {hero} heard a squeak, and then a long hiss.
      Lyle came back with a tarp, some dish soap and the hose.
report:
  summaries:
    - "We read a story in which something more exciting came along after {hero} had made a promise. {hero} wavered, then showed up for the friend who was waiting."
    - "In today’s story, keeping {trouble} meant that {hero} really did miss out on something. It also meant a great deal to a friend."
  questions:
    - "In the story, what was the friend doing while the hero was deciding?"
    - "What did the hero give up, and was it worth it?"
    - "How does it feel when someone keeps a promise to you? When they don’t?"
    - "What could you say if you aren’t sure that you can promise?"
  tips:
    - "Point out your own kept promises, especially inconvenient ones: “I’m tired, but I said we’d play, so let’s play.”"
    - "Teach {hero} to say “Let me check first” before agreeing. When keeping a promise costs something, say that you noticed."
