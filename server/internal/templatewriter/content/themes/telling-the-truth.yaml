young:
  titles: ["{hero} and the Made-Up Pony", "{hero}’s Growing Pony", "{hero} Lets the Pony Go"]
  slots: { adult: Miss Tolliver, feeling: worry, trouble: the pony story, thought: They only like me for the pony, step: say what is true }
  recap:
    premise: "{hero} told the class {they} had a pony, and it was not true."
    outcome: "“There is no pony,” {hero} told the class, and Josie still saved {them} a seat."
    role: "{their} teacher"
    slots: { trouble: the pony fib }
  problem:
    scene: { room: classroom, pose: sit, mood: surprised, prop: dog }
    simple: |
      “Who has news?” asked the teacher, {adult}.
      {hero} had none, but wished {they} did.
      “I got a pony,” {they} said.
      + It just popped out.
    rich: |
      “Who has news from the weekend?” asked {hero}’s teacher, {adult}.
      One child had a new puppy, and one had been on a ferry.
      {hero} had been to the store and had seen a worm.
      + It was a good worm, but it did not seem like enough.
      When {their} turn came, {they} opened {their} mouth to tell about it.
      + Everyone was looking, all ready to be amazed.
      “I got a pony,” {they} said.
  setback:
    scene: { room: classroom, pose: sit, mood: worried, prop: apple }
    simple: |
      “He sleeps in my tub,” {hero} added.
      The fib grew and grew.
      {their} friend Josie gave up her apple for the pony.
      + “Can I come meet him?” she asked.
    rich: |
      Everyone had questions, so {hero} had to keep adding more pony.
      By snack time, the pony was named Waffles and slept in the tub.
      + He was white, although {they} had told one table that he was brown.
      Each new bit made him harder to carry around.
      Then {their} friend Josie held out her apple, the only snack she had.
      + She had polished it on her shirt.
      “It’s for Waffles, and can I come and meet him?” she asked.
  low_point:
    scene: { room: classroom, pose: think, mood: sad, prop: apple }
    simple: |
      {hero} felt as if a pony sat on {them}.
      “{thought},” {they} thought.
      + The apple was so shiny.
    rich: |
      For a pony who was not there, Waffles was very heavy.
      He seemed to be standing right on {hero}’s tummy.
      + {they} could say that he had run away, but then Josie would want to make posters.
      “{thought},” {they} thought.
      + Without him, {they} would be just a person who had seen a worm.
      Across the table, Josie’s stomach growled.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: apple }
    simple: |
      {hero} gave the apple back.
      “Sorry, there is no pony.”
      “My real news is that I saw a worm.”
      + It was hard, but it was quick.
    rich: |
      {hero} saw that more words would only make more pony.
      The one way to shrink him was to say what he was made of.
      {hero} put the apple back in Josie’s hand.
      + It took two tries to get {their} voice to start.
      “There’s no pony, it was a wish, and I said it like it was true.”
      + Right away, something big stepped off {their} tummy.
      “I’m sorry, and all I really saw was a worm,” {they} said.
  resolution:
    scene: { room: playground, pose: sit, mood: happy, prop: apple }
    simple: |
      Josie was mad for a bit.
      {adult} helped {hero} tell the class.
      + “Thanks for the truth,” said {adult}.
      Then Josie asked, “How long was the worm?”
    rich: |
      Josie was cross, and she ate the apple facing the other way.
      {adult} stayed next to {hero} while {they} told the rest of the class.
      “That was hard, and I’m glad you did it,” she said.
      + She also said that Waffles would be very welcome in a storybook.
      At recess, Josie came and stood nearby, scraping at the dirt.
      + She was not quite finished being cross, but she had a question.
      “How long was the worm?” she asked, and {hero} showed her exactly.
older:
  titles: ["{hero} and the Practice Log", "{hero}’s Thirty Minutes", "{hero} Sets It Straight"]
  slots: { adult: Ms. Rosenthal, feeling: guilt, trouble: the practice log, thought: She’ll never trust me again, step: give the real number }
  recap:
    premise: "{hero} had been filling in {their} music log with practice that never happened."
    outcome: "{hero} gave the real number, and {adult} started a fresh log with {them}."
    role: "{their} teacher"
  problem:
    scene: { room: classroom, pose: sit, mood: worried, prop: letter }
    simple: |
      {hero}’s music log said thirty minutes a day.
      The real number was close to none.
      “Best in the class!” said {their} teacher, {adult}.
      + {they} had filled it in on the bus.
    rich: |
      {hero}’s practice log said thirty minutes a day for six weeks.
      In real life, the violin had spent that time under a pile of laundry.
      It had started with one skipped night, and a blank box had looked so rude.
      + By now {they} used two different pens, to make it look natural.
      “Best log in the class,” said the music teacher, {adult}.
      + She was the teacher {they} liked most, which did not help.
      “Stay after and play me the new piece.”
  setback:
    scene: { room: classroom, pose: hold, mood: worried, prop: letter }
    simple: |
      {hero} played badly and blamed a sore wrist.
      “I pushed you too hard,” said {adult}.
      The teacher began a note to {hero}’s home.
      + Now it was two lies.
    rich: |
      It sounded like a gate, so {hero} stopped and said that {their} wrist hurt.
      “Which one?” asked {adult}, and {hero} had to think.
      The teacher looked truly upset.
      + She said that with all that practice, she should have seen it coming.
      “This is my fault, I pushed you too hard,” she said.
      + She got an ice pack from the little fridge and wrapped it in her own scarf.
      Then she sat down to write a note home, saying sorry.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s gut turned to cold mud.
      “{thought},” {they} thought.
      + Each lie seemed to need a new one.
    rich: |
      The ice burned on {hero}’s perfectly good wrist.
      {their} stomach felt like a washing machine with a shoe in it.
      + The note would lead to a doctor, and the doctor would need a story too.
      “{thought},” {they} thought.
      + Lying had been meant to save effort, and it was now more work than the violin.
      {they} could hear the pen moving across the page.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined, prop: letter }
    simple: |
      {hero} crossed out each fake number.
      “My wrist is fine, and I lied.”
      “I got behind and hid it.”
      + {they} handed it over.
    rich: |
      {hero} could see the next five lies lined up, and no end to the line.
      The cheapest time to stop was always going to be now.
      {they} took the log, crossed out the total and wrote the real one.
      + It came to fifty minutes, and ten of those had been spent looking for the music.
      “Please don’t send that, my wrist is fine,” {they} said.
      + {they} made {themself} leave out the word “but.”
      “I lied on the log, and then I lied to cover it.”
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: book }
    simple: |
      {adult} was let down, and she said so.
      She also thanked {hero} for the truth.
      + The six weeks would not count.
      The next log said “nine minutes,” and she smiled.
    rich: |
      {adult} was quiet for a while, and that was the worst part.
      “I’m let down, and I’m also glad you stopped me,” she said.
      The six weeks would not count, and {hero} had to explain at home.
      + {adult} added that she could do a lot with a true number and nothing with a false one.
      The next log said ten, zero, fifteen, zero and eight, all in the same pen.
      + She read it slowly, all the way across.
      “Now this I can use,” she said, and she tapped the music stand.
report:
  summaries:
    - "We read a story in which one small untruth needed more and more to hold it up. {hero} chose to stop and tell the truth, which was hard and also a relief."
    - "In today’s made-up story, {hero} set the record straight about {trouble}. Someone was upset for a while, and then trust began to come back."
  questions:
    - "In the story, why do you think the first untrue thing slipped out?"
    - "What made the lie get heavier as it went on?"
    - "What makes it hard to tell the truth sometimes?"
    - "What could I do that would make it easier to tell me something hard?"
  tips:
    - "When {hero} tells you a hard truth, say thank you first and deal with the problem second."
    - "If you already know what happened, say so instead of asking a test question. Offer a second try: “Take a minute, and then tell me again.”"
